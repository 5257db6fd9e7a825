<resources>
    <string name="app_name">مفتاح</string>
</resources>
