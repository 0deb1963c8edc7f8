<!-- The sign-in tokens share a database with the collection. It stays out of
     the cloud, and moves only in a direct transfer to a new phone. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="database" path="." />
    <exclude domain="file" path="." />
    <exclude domain="sharedpref" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
