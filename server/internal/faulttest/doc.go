// Package faulttest tests the built hometime binary while its process or its dependencies fail.
// Each test starts its own redis-server and TCP proxies, so the shared services stay untouched.
package faulttest
