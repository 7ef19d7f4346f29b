<resources>
    <string name="app_name">Tachline</string>
</resources>
