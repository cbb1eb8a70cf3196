// Package api holds the OpenAPI document, the contract between the server and the app.
package api

import _ "embed"

//go:generate go tool -modfile=tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Spec is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Spec []byte
