package apptest

import "sync"

// SendConcurrently starts requestCount calls of send together and returns the responses in index order.
func SendConcurrently(requestCount int, send func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	start := make(chan struct{})
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-start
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
