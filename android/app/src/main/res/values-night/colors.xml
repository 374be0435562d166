<resources>
    <color name="page_background">#11151C</color>
</resources>
