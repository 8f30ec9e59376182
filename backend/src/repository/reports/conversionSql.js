// Rows of { ownerId, stageId, reached, advanced }, for the "people" and "steps" of the report's statement.
// It follows each prospect that one of those people moved in the period through its whole history, whoever owns it now.
export const CONVERSION_SQL = `
  with moves as (
    select
      change."pipelineItemId", change."ownerId", change."toStageId", change.at, steps.rank,
      row_number() over history as position,
      first_value(steps.kind) over history as "firstKind",
      min(steps.rank) over history as "lowestSoFar",
      max(steps.rank) over (history rows between current row and unbounded following) as "highestSince"
    from stage_changes change
    join steps on steps.id = change."toStageId"
    where change."pipelineItemId" = any(array(
      select distinct moved."pipelineItemId"
      from people
      cross join lateral (
        select distinct "pipelineItemId"
        from stage_changes
        where "ownerId" = people.id and at >= people.starts and at < people.ends
      ) moved
      join pipeline_items prospect on prospect.id = moved."pipelineItemId" and prospect."deletedAt" is null
    ))
    window history as (
      partition by change."pipelineItemId" order by change."fromStageId" is not null, change.at, change.seq
    )
  ),
  -- A move reaches its own stage and those that it skips, but none before the prospect's start, and no archived one.
  first_arrivals as (
    select distinct on (moves."pipelineItemId", stage.id)
      moves."ownerId", moves.at, stage.id as "stageId", moves."highestSince" > stage.rank as "hasAdvanced"
    from moves
    join steps stage on stage.kind = 'open' and (
      stage.id = moves."toStageId" or (not stage.archived and stage.rank between moves."lowestSoFar" and moves.rank)
    )
    where moves."firstKind" = 'open'
    order by moves."pipelineItemId", stage.id, moves.position
  )
  select "ownerId", "stageId", count(*) as reached, count(*) filter (where "hasAdvanced") as advanced
  from first_arrivals
  join people on people.id = "ownerId" and at >= people.starts and at < people.ends
  group by "ownerId", "stageId"`;
