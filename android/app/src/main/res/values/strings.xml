<resources>
    <string name="app_name">Foilworth</string>
</resources>
