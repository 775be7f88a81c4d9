<resources>
    <color name="page">#111827</color>
    <color name="link">#93C5FD</color>
    <color name="launch_page">#111827</color>
</resources>
