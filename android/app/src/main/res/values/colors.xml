<resources>
    <color name="header">#0B55A8</color>
    <color name="primary">#0B55A8</color>
</resources>
