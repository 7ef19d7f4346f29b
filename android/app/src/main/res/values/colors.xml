<resources>
    <color name="brand">#075E68</color>
</resources>
