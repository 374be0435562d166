<!-- Android 11 and earlier. Keep in step with data_extraction_rules.xml. -->
<full-backup-content>
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
</full-backup-content>
