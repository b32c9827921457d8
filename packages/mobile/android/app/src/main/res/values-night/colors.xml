<resources>
    <color name="page">#1C1C1E</color>
    <color name="text">#FFFFFF</color>
    <color name="text_secondary">#B0B0B8</color>
</resources>
