<?xml version="1.0" encoding="utf-8"?>
<!--
    allowBackup="false" turns off cloud backups, but Android 12 and later still transfer data to a
    new phone. Only the included paths move, so the encrypted preferences and the web view's
    cookies stay behind.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="." />
        <include domain="database" path="." />
        <exclude domain="file" path="no-backup" />
    </device-transfer>
</data-extraction-rules>
