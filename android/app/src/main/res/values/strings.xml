<resources>
    <string name="app_name" translatable="false">Tachline</string>
</resources>
