package apptest

import "sync"

// maxInFlightCount keeps the requests that queue for one row lock within the server's request timeout on a slow machine.
const maxInFlightCount = 40

// SendConcurrently starts requestCount calls of send together, at most maxInFlightCount at a time,
// and returns the responses in index order.
func SendConcurrently(requestCount int, send func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	start := make(chan struct{})
	slots := make(chan struct{}, maxInFlightCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-start
			slots <- struct{}{}
			defer func() { <-slots }()
			responses[index] = send(index)
		})
	}
	close(start)
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses with each status.
func CountStatuses(responses []*Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}
