<resources>
    <string name="app_name">Stridekin</string>
</resources>
