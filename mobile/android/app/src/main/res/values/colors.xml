<resources>
    <color name="page">#ffffff</color>
    <color name="primary">#003470</color>
</resources>
