<resources>
    <string name="app_name">Renosite</string>
</resources>
