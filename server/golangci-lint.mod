module zhenhao/server

go 1.26.0
