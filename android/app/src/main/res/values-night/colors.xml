<resources>
    <color name="header">#12294A</color>
    <color name="primary">#7DB4F7</color>
    <color name="background">#0E141D</color>
</resources>
