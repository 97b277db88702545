<?xml version="1.0" encoding="utf-8"?>
<!-- WebView follows this policy, and a browser must load http pages. The sync client requires https itself. -->
<network-security-config xmlns:tools="http://schemas.android.com/tools">
    <base-config cleartextTrafficPermitted="true" tools:ignore="InsecureBaseConfiguration" />
</network-security-config>
