<resources>
    <color name="action">#0B6BB8</color>
    <color name="launch_background">#212121</color>
</resources>
