<resources>
    <string name="app_name">ISP Workforce</string>
</resources>
