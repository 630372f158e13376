<resources>
    <string name="app_name">Daynotch</string>
</resources>
