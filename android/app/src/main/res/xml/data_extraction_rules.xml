<!-- From Android 12. Records (mmkv) and sample files (datalogs) are only valid together. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="mmkv" />
        <include domain="file" path="datalogs" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv" />
        <include domain="file" path="datalogs" />
    </device-transfer>
</data-extraction-rules>
