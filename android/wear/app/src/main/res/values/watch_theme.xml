<resources>
    <style name="WatchTheme" parent="AppTheme">
        <item name="android:windowSwipeToDismiss">true</item>
    </style>
</resources>
