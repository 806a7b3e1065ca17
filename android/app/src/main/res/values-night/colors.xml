<resources>
    <color name="header">#12294A</color>
    <color name="primary">#7DB4F7</color>
</resources>
