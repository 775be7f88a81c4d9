<resources>
    <color name="page">#F9FAFB</color>
    <color name="link">#2563EB</color>
    <color name="launch_page">#ECFDF5</color>
</resources>
