<resources>
    <string name="app_name">Miftah</string>
</resources>
