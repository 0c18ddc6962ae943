<resources>
    <color name="primary">#90CAF9</color>
    <color name="background">#121212</color>
</resources>
