// Package deploytest runs the production binary against real PostgreSQL, Redis and SeaweedFS processes,
// each started by the test on loopback. It needs the build tag "deployment", and initdb, postgres,
// pg_dump, pg_restore, redis-server and weed on PATH.
package deploytest
