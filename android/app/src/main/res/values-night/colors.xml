<?xml version="1.0" encoding="utf-8"?>
<!-- The default palette, Harbor: native screens cannot read the app's settings. -->
<resources>
    <color name="app_background">#0a101c</color>
    <color name="app_surface">#131c2e</color>
    <color name="app_text">#f1f5f9</color>
    <color name="app_text_muted">#9aa8bd</color>
    <color name="app_accent">#7cb1ff</color>
    <color name="app_on_accent">#071630</color>
    <color name="app_success">#86efac</color>
    <color name="app_success_soft">#12341f</color>
    <color name="app_warning">#fcd34d</color>
    <color name="app_warning_soft">#3d2e08</color>
    <color name="app_danger">#fca5a5</color>
    <color name="app_danger_soft">#451a1a</color>
</resources>
