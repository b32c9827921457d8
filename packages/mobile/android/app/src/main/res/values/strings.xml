<resources>
    <string name="app_name">Highbeam</string>
</resources>
