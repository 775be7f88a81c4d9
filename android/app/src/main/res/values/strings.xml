<resources>
    <string name="app_name">Voltmark</string>
</resources>
