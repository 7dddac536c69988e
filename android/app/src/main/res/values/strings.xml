<resources>
    <string name="app_name">Szalonka</string>
</resources>
