<resources>
    <color name="brand">#0761E0</color>
    <color name="green">#34C759</color>
    <color name="amber">#FFCC00</color>
    <color name="red">#D5281E</color>
    <color name="ink">#111114</color>
    <color name="white">#FFFFFF</color>
    <color name="page">#FCFCFC</color>
    <color name="text">#111114</color>
    <color name="text_secondary">#62626B</color>
</resources>
