<resources>
    <color name="brand">#1565C0</color>
    <color name="primary">#1565C0</color>
    <color name="background">#F5F5F5</color>
</resources>
