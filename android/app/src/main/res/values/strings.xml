<resources>
    <string name="app_name">Tiling Quotes</string>
</resources>
