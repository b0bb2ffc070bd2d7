<resources>
    <string name="app_name">Downrange</string>
</resources>
