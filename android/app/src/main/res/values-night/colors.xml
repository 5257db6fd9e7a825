<resources>
    <color name="splash_background">#6E0D08</color>
    <color name="accent">#FF8A80</color>
    <color name="background">#0E1116</color>
</resources>
