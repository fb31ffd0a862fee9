{
  "targets": [
    {
      "target_name": "icloud_store",
      "sources": ["icloud-store.mm"],
      "dependencies": ["<!(node -p \"require('node-addon-api').targets\"):node_addon_api_except"],
      "libraries": ["-framework Foundation"],
      "xcode_settings": {"CLANG_ENABLE_OBJC_ARC": "YES"}
    }
  ]
}
