<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Nuthatch</string>
    <string name="share_working">Adding to the queue…</string>
    <string name="share_queued">Queued – will save when you open the app</string>
    <string name="share_link_count">%1$d posts</string>
    <string name="share_no_link">Not a post link</string>
    <string name="share_no_link_detail">Open a post on X and share its link.</string>
    <string name="share_too_large">That’s too much text</string>
    <string name="share_too_large_detail">Nuthatch reads up to 1 MB of shared text. Share the link on its own.</string>
    <string name="share_failed">Couldn’t queue this link</string>
    <string name="share_failed_detail">Your phone may be out of storage. Free up some space and share it again.</string>
    <string name="share_done">Done</string>
</resources>
