<resources>
    <color name="window_background">#F4F5F7</color>
</resources>
