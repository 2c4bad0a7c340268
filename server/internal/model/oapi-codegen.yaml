package: model
generate:
  models: true
additional-imports:
  - package: github.com/google/uuid
compatibility:
  always-prefix-enum-values: true
  # Generates allOf as struct embedding, so that a ParentPass contains a Pass.
  schema-merging-behavior: v1
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [QR, SMS, IOS]
  type-mapping:
    string:
      formats:
        uuid: { type: uuid.UUID }
        date: { type: string }
        binary: { type: "[]byte" }
