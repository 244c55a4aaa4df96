<?xml version="1.0" encoding="utf-8"?>
<!-- The default palette, Harbor: native screens cannot read the app's settings. -->
<resources>
    <color name="app_background">#f8fafc</color>
    <color name="app_surface">#ffffff</color>
    <color name="app_text">#111827</color>
    <color name="app_text_muted">#5b6472</color>
    <color name="app_accent">#1d4ed8</color>
    <color name="app_on_accent">#ffffff</color>
    <color name="app_success">#166534</color>
    <color name="app_success_soft">#d4edda</color>
    <color name="app_warning">#854d0e</color>
    <color name="app_warning_soft">#fef3c7</color>
    <color name="app_danger">#b01c1c</color>
    <color name="app_danger_soft">#f8d7da</color>
</resources>
