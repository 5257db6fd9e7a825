<resources>
    <color name="splash_background">#C8170E</color>
    <color name="accent">#C8170E</color>
    <color name="background">#F5F6F8</color>
</resources>
