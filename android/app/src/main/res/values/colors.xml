<resources>
    <color name="brand">#085CA7</color>
</resources>
