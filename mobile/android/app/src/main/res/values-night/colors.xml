<resources>
    <color name="page">#0b1220</color>
    <color name="primary">#93c5fd</color>
</resources>
