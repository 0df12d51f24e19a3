<resources>
    <color name="action_fill">#5DBCD2</color>
    <color name="screen_background">#0C171B</color>
</resources>
