<!-- Up to Android 11. Records (mmkv) and sample files (datalogs) are only valid together. -->
<full-backup-content>
    <include domain="file" path="mmkv" />
    <include domain="file" path="datalogs" />
</full-backup-content>
