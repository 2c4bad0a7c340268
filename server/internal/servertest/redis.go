package servertest

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/redis/go-redis/v9"
)

// GetRedisURL returns REDIS_URL, or the address of a local Redis.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379/0")
}

// PingRedis returns nil when the Redis of GetRedisURL answers.
func PingRedis(ctx context.Context) error {
	if err := useRedisClient(func(client *redis.Client) error { return client.Ping(ctx).Err() }); err != nil {
		return fmt.Errorf("a Redis server is required; set REDIS_URL to its address: %w", err)
	}
	return nil
}

// DeleteTaskQueues deletes the Redis keys that the workers of the database databaseName have left.
func DeleteTaskQueues(databaseName string) error {
	ctx, queueName := context.Background(), "hometime:"+databaseName
	return useRedisClient(func(client *redis.Client) error {
		keys, err := client.Keys(ctx, "asynq:{"+queueName+"*").Result()
		for _, key := range keys {
			err = errors.Join(err, client.Del(ctx, key).Err())
		}
		return errors.Join(err, client.SRem(ctx, "asynq:queues", queueName, queueName+":sms").Err())
	})
}

func useRedisClient(work func(*redis.Client) error) error {
	options, err := redis.ParseURL(GetRedisURL())
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	return errors.Join(work(client), client.Close())
}
