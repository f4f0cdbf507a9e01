<resources>
    <color name="brand">#0B3C6F</color>
</resources>
