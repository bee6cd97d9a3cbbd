<resources>
    <string name="app_name">Ankpath</string>
</resources>
