<?xml version="1.0" encoding="utf-8"?>
<!--
    WebView follows this policy, and a browser must load http pages and intranets with an authority of their own.
    The sync client requires https itself, and SystemTrust.kt limits it to the system's authorities.
-->
<network-security-config xmlns:tools="http://schemas.android.com/tools">
    <base-config cleartextTrafficPermitted="true" tools:ignore="InsecureBaseConfiguration">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" tools:ignore="AcceptsUserCertificates" />
        </trust-anchors>
    </base-config>
</network-security-config>
