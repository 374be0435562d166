<resources>
    <color name="icon_background">#4F46E5</color>
    <color name="page_background">#FAFBFC</color>
</resources>
