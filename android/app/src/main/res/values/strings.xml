<resources>
    <string name="app_name">Tillbook</string>
</resources>
