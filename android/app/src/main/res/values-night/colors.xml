<resources>
    <color name="window_background">#0D0F12</color>
</resources>
